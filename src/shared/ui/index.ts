export { Avatar } from './content/Avatar';
export { Badge } from './content/Badge';
export { Card, RowGroup, RowGroupItem } from './content/Card';
export { Chip } from './content/Chip';
export { CountRow } from './content/CountRow';
export { Icon, IconBox } from './content/Icon';
export type { IconName } from './content/Icon';
export { LinkedText, openLink } from './content/LinkedText';
export { ListRow } from './content/ListRow';
export { Logo } from './content/Logo';
export { RemoteImage } from './content/RemoteImage';
export { Section, SectionTitle } from './content/Section';
export { Text, TextSpan } from './content/Text';
export { useImageSource } from './content/useImageSource';

export { Button } from './controls/Button';
export { FilterChips } from './controls/FilterChips';
export { IconButton } from './controls/IconButton';
export { RadioGroup, SelectionMark } from './controls/RadioGroup';
export { SearchField } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { Tabs } from './controls/Tabs';
export { TextInput } from './controls/TextInput';
export { Touchable } from './controls/Touchable';

export { BrandHeader, BrandSheet } from './layout/BrandHeader';
export { Footer } from './layout/Footer';
export { Header } from './layout/Header';
export { columnStyle, useBottomInset, useIsWide } from './layout/layoutHooks';
export { Screen, ScrollContent } from './layout/Screen';
export { SplitView } from './layout/SplitView';
export { useDetailPane, useGoBack, useSplitSelection } from './layout/splitSelection';

export { ActionSheet } from './overlays/ActionSheet';
export { confirmAction, confirmDiscard, DialogHost } from './overlays/Dialog';
export { Overlay, OverlayHost } from './overlays/Overlay';
export { PickerSheet } from './overlays/PickerSheet';
export { Sheet } from './overlays/Sheet';
export { ToastHost } from './overlays/ToastHost';

export { Banner, OfflineBanner } from './states/Banner';
export type { BannerProps } from './states/Banner';
export { EmptyState, ErrorState, NoMatchesState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { ProgressBar } from './states/ProgressBar';
export { ResourceList } from './states/ResourceList';
export { ResourceView } from './states/ResourceView';
export { Skeleton, SkeletonBlock, SkeletonRows } from './states/Skeleton';
