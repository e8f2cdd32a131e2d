/** How one message is shown. Each message starts with the defaults. */
export interface ViewOptions {
  layout: 'formatted' | 'original' | 'source';
  isRot13: boolean;
}

export const DEFAULT_VIEW_OPTIONS: ViewOptions = { layout: 'formatted', isRot13: false };
