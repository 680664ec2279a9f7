import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Anchor from 'lucide-react-native/icons/anchor';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Balloon from 'lucide-react-native/icons/balloon';
import Bandage from 'lucide-react-native/icons/bandage';
import Barrel from 'lucide-react-native/icons/barrel';
import Battery from 'lucide-react-native/icons/battery';
import Bolt from 'lucide-react-native/icons/bolt';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Box from 'lucide-react-native/icons/box';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Can from 'lucide-react-native/icons/can';
import Candy from 'lucide-react-native/icons/candy';
import CarBattery from 'lucide-react-native/icons/car-battery';
import Cigarette from 'lucide-react-native/icons/cigarette';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import Columns3 from 'lucide-react-native/icons/columns-3';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Disc2 from 'lucide-react-native/icons/disc-2';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Fence from 'lucide-react-native/icons/fence';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Fish from 'lucide-react-native/icons/fish';
import FishingHook from 'lucide-react-native/icons/fishing-hook';
import FishingRod from 'lucide-react-native/icons/fishing-rod';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Glasses from 'lucide-react-native/icons/glasses';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Lasso from 'lucide-react-native/icons/lasso';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import Link2 from 'lucide-react-native/icons/link-2';
import Milk from 'lucide-react-native/icons/milk';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import PaperBag from 'lucide-react-native/icons/paper-bag';
import Pipette from 'lucide-react-native/icons/pipette';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RectangleGoggles from 'lucide-react-native/icons/rectangle-goggles';
import Ribbon from 'lucide-react-native/icons/ribbon';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Scroll from 'lucide-react-native/icons/scroll';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Slash from 'lucide-react-native/icons/slash';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Sofa from 'lucide-react-native/icons/sofa';
import Soup from 'lucide-react-native/icons/soup';
import Spool from 'lucide-react-native/icons/spool';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import SprayCan from 'lucide-react-native/icons/spray-can';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import StretchHorizontal from 'lucide-react-native/icons/stretch-horizontal';
import Syringe from 'lucide-react-native/icons/syringe';
import Torus from 'lucide-react-native/icons/torus';
import TowelRack from 'lucide-react-native/icons/towel-rack';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Trash from 'lucide-react-native/icons/trash';
import Triangle from 'lucide-react-native/icons/triangle';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Weight from 'lucide-react-native/icons/weight';
import Worm from 'lucide-react-native/icons/worm';
import type { ItemTypeId } from '../../types/api';

export const ITEM_ICONS: Record<ItemTypeId, LucideIcon> = {
  plastic_fragment: Puzzle,
  plastic_fragment_large: Shapes,
  plastic_bag: ShoppingBag,
  plastic_bag_small: WalletCards,
  plastic_sack: Trash,
  mesh_bag: Grid2x2,
  plastic_bottle_small: Milk,
  plastic_bottle_large: Milk,
  cleaner_bottle: SprayCan,
  engine_oil_bottle: Fuel,
  toiletry_container: SoapDispenserDroplet,
  plastic_drum: Barrel,
  bucket: PaintBucket,
  plastic_crate: ShoppingBasket,
  plastic_cap: CircleDot,
  food_wrapper: Candy,
  plastic_food_container: Soup,
  foam_food_container: Sandwich,
  plastic_cup: CupSoda,
  plastic_cutlery: Utensils,
  plastic_plate: Disc2,
  straw: Slash,
  six_pack_ring: Link2,
  cigarette_butt: Cigarette,
  lighter: Flame,
  tobacco_packaging: Package,
  foam_fragment: Box,
  foam_packaging: PackageOpen,
  plastic_sheet: Layers,
  strapping_band: Ribbon,
  cable_tie: Lasso,
  tape: Disc3,
  plastic_pipe: Cylinder,
  fibreglass: Sailboat,
  plastic_furniture: Armchair,
  flip_flop: Footprints,
  plastic_toy: ToyBrick,
  sunglasses: Glasses,
  cotton_bud: Pipette,
  disposable_glove: Hand,
  drink_can: Cylinder,
  food_can: Can,
  aerosol_can: SprayCan,
  metal_cap: CircleDot,
  foil: Scroll,
  metal_tableware: UtensilsCrossed,
  metal_drum: Barrel,
  gas_cylinder: FireExtinguisher,
  battery_small: Battery,
  battery_vehicle: CarBattery,
  vehicle_part: Cog,
  appliance: WashingMachine,
  wire: Fence,
  metal_pipe: Cylinder,
  anchor: Anchor,
  dive_weight: Weight,
  metal_fragment: Bolt,
  metal_object_large: ShoppingCart,
  glass_bottle: BottleWine,
  glass_jar: Amphora,
  glass_tableware: Coffee,
  light_bulb: Lightbulb,
  glass_fragment: Triangle,
  tyre: Disc2,
  inner_tube: Torus,
  balloon: Balloon,
  rubber_band: CircleDashed,
  condom: CircleDot,
  rubber_fragment: Puzzle,
  clothing: Shirt,
  towel: TowelRack,
  cloth_bag: Backpack,
  carpet: Sofa,
  natural_rope: Spool,
  cloth_fragment: Scissors,
  cardboard: Package,
  paper_bag: PaperBag,
  newspaper: Newspaper,
  paper_fragment: StickyNote,
  timber: StretchHorizontal,
  pallet: Columns3,
  wood_fragment: Puzzle,
  fishing_line: LineSquiggle,
  hook_sinker: FishingHook,
  plastic_lure: Fish,
  fishing_rod: FishingRod,
  net_small: Hash,
  net_large: Grid3x3,
  synthetic_rope: Lasso,
  synthetic_cord: Spool,
  trap_plastic: Shrimp,
  trap_metal: Shrimp,
  trap_wood: Shrimp,
  buoy: LifeBuoy,
  bait_packaging: Worm,
  dive_gear: RectangleGoggles,
  shoe: SportShoe,
  ball: Volleyball,
  electronics: Smartphone,
  brick: BrickWall,
  nappy: Baby,
  sanitary_item: Bandage,
  face_mask: ShieldPlus,
  syringe: Syringe,
  other_item: CircleEllipsis,
};
