// The app's icon, for Sign-in.
import type { ReactNode } from 'react';
import { BRAND } from '../theme/brand';
import { Path, Rect, Svg } from './ui/svg';

export function BrandMark(): ReactNode {
  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND.color} />
      <Path d={BRAND.bubble + BRAND.people} fill="white" fillRule="evenodd" />
    </Svg>
  );
}
