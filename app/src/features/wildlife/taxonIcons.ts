import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Fish from 'lucide-react-native/icons/fish';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import Flower from 'lucide-react-native/icons/flower';
import Shell from 'lucide-react-native/icons/shell';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Turtle from 'lucide-react-native/icons/turtle';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { TaxonGroup } from '../../types/api';

export const TAXON_ICONS: Record<TaxonGroup, LucideIcon> = {
  sea_turtle: Turtle,
  marine_mammal: WavesHorizontal,
  seabird: Bird,
  shark_ray: Fish,
  bony_fish: Fish,
  crustacean: Shrimp,
  mollusc: Shell,
  echinoderm: Star,
  coral: Flower,
  sponge: Sprout,
  other: FishSymbol,
};
