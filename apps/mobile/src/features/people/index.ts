export { ErasedMemberName } from "./ErasedMemberName";
export { getFirstName } from "./first-name";
export { MemberAvatar } from "./MemberAvatar";
export { renderMemberPhoto } from "./MemberPhoto";
export { PeoplePicker } from "./PeoplePicker";
export { PersonPicker } from "./PersonPicker";
export { PersonSheet } from "./PersonSheet";
export { RecipientField } from "./RecipientField";
