export { ErasedMemberName } from "./ErasedMemberName";
export { MemberAvatar } from "./MemberAvatar";
export { renderMemberPhoto } from "./MemberPhoto";
export { PeoplePicker } from "./PeoplePicker";
export { PersonPicker } from "./PersonPicker";
export { RecipientField } from "./RecipientField";
