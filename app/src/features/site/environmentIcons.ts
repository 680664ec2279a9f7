import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Fish from 'lucide-react-native/icons/fish';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Shell from 'lucide-react-native/icons/shell';
import Sprout from 'lucide-react-native/icons/sprout';
import type { Environment } from '../../types/api';

export const ENVIRONMENT_ICONS: Record<Environment, LucideIcon> = {
  reef: Fish,
  sand: Shell,
  rock: Mountain,
  seagrass: Sprout,
  wreck: Anchor,
  other: MapPin,
};
