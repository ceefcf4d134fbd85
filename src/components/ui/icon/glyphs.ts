// One import an icon: the package's root would bundle all of them.
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import ArrowDownCircleFill from 'react-native-remix-icon/src/icons/ArrowDownCircleFill';
import ArrowDownCircleLine from 'react-native-remix-icon/src/icons/ArrowDownCircleLine';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowLeftLine from 'react-native-remix-icon/src/icons/ArrowLeftLine';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import ArrowUpDownLine from 'react-native-remix-icon/src/icons/ArrowUpDownLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import CloudOffLine from 'react-native-remix-icon/src/icons/CloudOffLine';
import ContrastLine from 'react-native-remix-icon/src/icons/ContrastLine';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import DownloadLine from 'react-native-remix-icon/src/icons/DownloadLine';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import ExternalLinkLine from 'react-native-remix-icon/src/icons/ExternalLinkLine';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import FileLine from 'react-native-remix-icon/src/icons/FileLine';
import FileTextLine from 'react-native-remix-icon/src/icons/FileTextLine';
import FilmLine from 'react-native-remix-icon/src/icons/FilmLine';
import Filter3Line from 'react-native-remix-icon/src/icons/Filter3Line';
import Folder3Line from 'react-native-remix-icon/src/icons/Folder3Line';
import FolderAddLine from 'react-native-remix-icon/src/icons/FolderAddLine';
import HardDrive3Line from 'react-native-remix-icon/src/icons/HardDrive3Line';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import ImageLine from 'react-native-remix-icon/src/icons/ImageLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import LinkM from 'react-native-remix-icon/src/icons/LinkM';
import LinkUnlinkM from 'react-native-remix-icon/src/icons/LinkUnlinkM';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import More2Line from 'react-native-remix-icon/src/icons/More2Line';
import Music2Line from 'react-native-remix-icon/src/icons/Music2Line';
import PauseFill from 'react-native-remix-icon/src/icons/PauseFill';
import PencilLine from 'react-native-remix-icon/src/icons/PencilLine';
import PlayFill from 'react-native-remix-icon/src/icons/PlayFill';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import Share2Line from 'react-native-remix-icon/src/icons/Share2Line';
import ShieldCheckLine from 'react-native-remix-icon/src/icons/ShieldCheckLine';
import SkipBackFill from 'react-native-remix-icon/src/icons/SkipBackFill';
import SkipForwardFill from 'react-native-remix-icon/src/icons/SkipForwardFill';
import SortDesc from 'react-native-remix-icon/src/icons/SortDesc';
import UploadCloud2Line from 'react-native-remix-icon/src/icons/UploadCloud2Line';
import UploadLine from 'react-native-remix-icon/src/icons/UploadLine';
import User3Line from 'react-native-remix-icon/src/icons/User3Line';
import VolumeUpLine from 'react-native-remix-icon/src/icons/VolumeUpLine';
import WifiLine from 'react-native-remix-icon/src/icons/WifiLine';

export const GLYPHS = {
  add: AddLine,
  alert: ErrorWarningLine,
  'arrow-down': ArrowDownLine,
  'arrow-up': ArrowUpLine,
  audio: Music2Line,
  back: ArrowLeftLine,
  backup: UploadCloud2Line,
  cached: CheckboxCircleLine,
  check: CheckLine,
  'chevron-left': ArrowLeftSLine,
  'chevron-right': ArrowRightSLine,
  close: CloseLine,
  delete: DeleteBinLine,
  device: HardDrive3Line,
  document: FileTextLine,
  download: DownloadLine,
  eraser: EraserLine,
  eye: EyeLine,
  'eye-off': EyeOffLine,
  filter: Filter3Line,
  folder: Folder3Line,
  'folder-add': FolderAddLine,
  image: ImageLine,
  info: InformationLine,
  link: LinkM,
  lock: LockLine,
  more: More2Line,
  next: SkipForwardFill,
  'no-network': CloudOffLine,
  offline: ArrowDownCircleLine,
  'offline-fill': ArrowDownCircleFill,
  open: ExternalLinkLine,
  other: FileLine,
  partial: ContrastLine,
  pause: PauseFill,
  play: PlayFill,
  previous: SkipBackFill,
  recent: HistoryLine,
  refresh: RefreshLine,
  rename: PencilLine,
  search: SearchLine,
  settings: Settings3Line,
  share: Share2Line,
  shield: ShieldCheckLine,
  sort: SortDesc,
  transfers: ArrowUpDownLine,
  unlink: LinkUnlinkM,
  upload: UploadLine,
  user: User3Line,
  video: FilmLine,
  volume: VolumeUpLine,
  wifi: WifiLine,
};

export type IconName = keyof typeof GLYPHS;
