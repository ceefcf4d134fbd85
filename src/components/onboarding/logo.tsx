import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import mark from '../../../assets/mark.json';

export function Logo(): ReactElement {
  return (
    <Svg width={72} height={72} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={mark.ground} />
      <Path d={mark.path} fill={mark.ink} fillRule="evenodd" />
    </Svg>
  );
}
