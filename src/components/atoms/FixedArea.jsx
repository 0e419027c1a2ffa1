import { MaxFontScaleContext } from '../../context/MaxFontScaleContext.js';

const FIXED_AREA_MAX_FONT_SCALE = 1.3;

/** Limits large text in parts that do not scroll, so that room remains for the part that does. */
export default function FixedArea({ children }) {
  return <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
