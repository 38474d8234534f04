import Svg, { Path } from 'react-native-svg';

/** Ionicons has no eraser, so this one follows its grid and line weight. */
export function EraserIcon({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path
        d="M448 432H160l-84-84a32 32 0 0 1 0-45L289 90a32 32 0 0 1 45 0l110 110a32 32 0 0 1 0 45L257 432M172 207l155 155"
        fill="none"
        stroke={color}
        strokeWidth={32}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
