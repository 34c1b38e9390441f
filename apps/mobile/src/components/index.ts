// Charts, forms and the bottom panel are imported from their own paths, to keep the start light.
export { ActionButton, AddButton, IconAction } from './Buttons';
export { AppText } from './AppText';
export { BigFigure, Money } from './Money';
export { DialogFrame } from './DialogFrame';
export { FilterChips, PeriodStepper, RemovableChip, SegmentedSwitch } from './Choices';
export { FactRow, ListRow } from './Rows';
export { Icon, type IconName } from './Icon';
export { InfoCard } from './InfoCard';
export { LabelledBar } from './LabelledBar';
export { ListPage } from './ListPage';
export { MenuRow, MenuSection, SwitchRow } from './Menu';
export { Notice } from './Notice';
export { Page } from './Page';
export { LoadFailure, NothingHere, Skeleton } from './States';
export { SourceCredit } from './SourceCredit';
export { StatusChip } from './StatusChip';
export { Tappable } from './Tappable';
export { TermHint } from './TermHint';
