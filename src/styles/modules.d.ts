/// <reference types="uniwind/types" />

declare module 'react-native-remix-icon/src/icons/*' {
  const Glyph: import('react').ComponentType<import('react-native-svg').SvgProps>;
  export default Glyph;
}
