import type { Coordinates } from '@amberlane/contracts';
import type { ComponentType } from 'react';

export interface TripMapProps {
  pickup: Coordinates;
  drop: Coordinates;
}

/** A non-interactive map with two pins. It fills its parent, which needs a fixed height. */
export type TripMap = ComponentType<TripMapProps>;
