import type { TextStyle } from 'react-native';
import { isRightToLeft } from './isRightToLeft';

const RIGHT_TO_LEFT_STYLE: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

/** A phone aligns text by the app's direction, where a browser uses that of the text. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? RIGHT_TO_LEFT_STYLE : undefined;
}
