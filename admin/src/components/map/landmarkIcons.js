import { BanIcon, DoorOpenIcon, InfoIcon, ToiletIcon } from 'lucide-react';

/** @type {Record<import('@meguri/common/schema').LandmarkKind, import('lucide-react').LucideIcon>} */
export const LANDMARK_ICONS = {
  entrance: DoorOpenIcon,
  restroom: ToiletIcon,
  desk: InfoIcon,
  obstacle: BanIcon,
};
