export { ActionRow } from "./ActionRow";
export { Badge, Notice, SampleBadge, type Tone } from "./Badge";
export { Button, IconButton, type Action } from "./Button";
export { Card, Divider, Section } from "./Card";
export { Chip, Chips, Segmented, type Option } from "./Chips";
export { CityPicker } from "./CityPicker";
export { cn } from "./cn";
export { confirm } from "./confirm";
export { Field } from "./Field";
export {
  CityField,
  FormError,
  NumberField,
  SelectField,
  TextField,
  useField,
  YuanField,
  type Bound,
} from "./form/fields";
export { useLeaveGuard } from "./form/useLeaveGuard";
export { useZodForm, type ZodForm } from "./form/useZodForm";
export { Icon, type IconName } from "./Icon";
export { Input, SearchField } from "./Input";
export { ListGroup, ListRow } from "./ListRow";
export { PagedList } from "./PagedList";
export { Photo } from "./Photo";
export { QueryView, type Query } from "./QueryView";
export { Screen } from "./Screen";
export { Select } from "./Select";
export { Sheet } from "./Sheet";
export { ProgressBar, Stat } from "./Stat";
export {
  EmptyState,
  OfflineBanner,
  SignedInOnly,
  Skeleton,
  SkeletonRows,
  useErrorMessage,
} from "./states";
export { SwitchRow } from "./SwitchRow";
export { Text } from "./Text";
export { toast } from "./toast";
export { Touchable } from "./Touchable";
export { useConfirmedAction } from "./useConfirmedAction";
export { useDebounced } from "./useDebounced";
export { useFormStart } from "./form/useFormStart";
