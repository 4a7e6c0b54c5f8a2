import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { Tone } from '@/components/ui/theme';
import type { Operation } from '@/lib/domain/assistant/operations';

interface OperationAppearance {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<Operation['op'] | 'addNote', OperationAppearance> = {
  createRoom: { title: 'Add room', icon: Warehouse, tone: 'violet' },
  updateTank: { title: 'Edit tank', icon: Pencil, tone: 'gray' },
  moveStock: { title: 'Move fish', icon: ArrowRightLeft, tone: 'blue' },
  changeGender: { title: 'Change gender', icon: VenusAndMars, tone: 'pink' },
  markSold: { title: 'Mark sold', icon: HandCoins, tone: 'green' },
  addLog: { title: 'Add maintenance', icon: Droplets, tone: 'cyan' },
  addNote: { title: 'Add note', icon: NotebookPen, tone: 'gray' },
  addReminder: { title: 'Add reminder', icon: BellPlus, tone: 'amber' },
  addBreeding: { title: 'Add breeding entry', icon: Egg, tone: 'violet' },
  attachPhoto: { title: 'Add photo', icon: Camera, tone: 'orange' },
  deletePhoto: { title: 'Delete photo', icon: Trash, tone: 'red' },
};

/** For an operation of a server that is newer than the app. */
const UNKNOWN_APPEARANCE: OperationAppearance = {
  title: 'Unknown change',
  icon: Sparkles,
  tone: 'gray',
};

export function getOperationAppearance(operation: Operation): OperationAppearance {
  const isNote = operation.op === 'addLog' && operation.type === 'note';
  return APPEARANCES[isNote ? 'addNote' : operation.op] ?? UNKNOWN_APPEARANCE;
}
