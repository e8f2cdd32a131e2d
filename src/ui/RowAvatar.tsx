import { Avatar } from './Avatar';
import type { IconComponent } from './Icon';
import type { Tone } from './tokens';

/** Starts a divider below the title of a list row that has a RowAvatar. */
export const AVATAR_DIVIDER_INSET = 62;

/** The leading icon of a list row. */
export function RowAvatar({ icon, tone }: { icon: IconComponent; tone: Tone }) {
  return <Avatar shape="square" size={34} content={icon} tone={tone} />;
}
