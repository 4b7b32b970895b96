import type { PopulatedOrg } from "./populated-org";

interface RouteCase {
    /** Part of the loaded screen: a text, a label or the value of a field. */
    expectedText: string;
    getParams?: (org: PopulatedOrg) => object;
}

const getChannelParams = ({ channelId }: PopulatedOrg) => ({ channelId });
const getAccountParams = ({ admin }: PopulatedOrg) => ({ email: admin.email, orgName: "Clinic" });
const getEventParams = ({ eventId }: PopulatedOrg) => ({ eventId });
const getItemParams = ({ folderId }: PopulatedOrg) => ({ itemId: folderId, name: "Ward 4" });
const getLinkParams = () => ({ server: "https://clinic.example", token: "abc" });
const getMemberParams = ({ userId }: PopulatedOrg) => ({ userId });
const getTaskParams = ({ taskId }: PopulatedOrg) => ({ taskId });

/** One entry for each screen of the navigators, by route name. */
export const ROUTE_CASES: Record<string, RouteCase> = {
    AcceptInvitation: { expectedText: "clinic.example", getParams: getLinkParams },
    AddChannelMembers: { expectedText: "Add", getParams: getChannelParams },
    AddDrivePeople: { expectedText: "Marek Kowalski", getParams: getItemParams },
    Admin: { expectedText: "Audit log" },
    AuditLog: { expectedText: "Anna Lindqvist" },
    Calendar: { expectedText: "Ward round" },
    Call: { expectedText: "handover", getParams: ({ callId }) => ({ callId }) },
    CallLink: { expectedText: "clinic.example", getParams: getLinkParams },
    CallRoom: { expectedText: "ended" },
    Calls: { expectedText: "Ward round" },
    ChangePassword: { expectedText: "New password" },
    ChangeServer: { expectedText: "Server" },
    ChannelDetails: { expectedText: "Marek Kowalski", getParams: getChannelParams },
    ChannelDevices: {
        expectedText: "Anna Lindqvist",
        getParams: ({ e2eChannelId }) => ({ channelId: e2eChannelId }),
    },
    ChannelSearch: { expectedText: "Search", getParams: getChannelParams },
    Chat: { expectedText: "handover" },
    ComposeMail: { expectedText: "Subject" },
    ConnectKey: { expectedText: "Token" },
    Conversation: { expectedText: "1 reply", getParams: getChannelParams },
    Devices: { expectedText: "This device", getParams: ({ admin }) => ({ userId: admin.id }) },
    DriveFolder: { expectedText: "Dictation.wav", getParams: ({ folderId }) => ({ folderId }) },
    DriveHome: { expectedText: "Ward 4" },
    DriveShare: { expectedText: "Anna Lindqvist", getParams: getItemParams },
    EditEvent: { expectedText: "Ward round", getParams: getEventParams },
    EditTask: { expectedText: "Order pumps", getParams: getTaskParams },
    EraseMember: { expectedText: "Marek Kowalski", getParams: getMemberParams },
    EventDetails: { expectedText: "Marek Kowalski", getParams: getEventParams },
    Export: { expectedText: "Export" },
    FileViewer: { expectedText: "00:00", getParams: ({ file }) => ({ file }) },
    InviteMembers: { expectedText: "Invite" },
    JoinWithLink: { expectedText: "Call link" },
    Mail: { expectedText: "Audit date" },
    MailDraft: { expectedText: "Training day", getParams: ({ draftId }) => ({ mailId: draftId }) },
    MailMessage: { expectedText: "Audit date", getParams: ({ mailId }) => ({ mailId }) },
    MailSearch: { expectedText: "Search" },
    MailSignature: { expectedText: "Signature" },
    MemberDetails: { expectedText: "Marek Kowalski", getParams: getMemberParams },
    Members: { expectedText: "Marek Kowalski" },
    MoreMenu: { expectedText: "Admin" },
    NewChannel: { expectedText: "New channel" },
    NewConversation: { expectedText: "Marek Kowalski" },
    NewDriveFolder: { expectedText: "New folder", getParams: () => ({ parentId: null }) },
    NewEvent: { expectedText: "New event" },
    NewTask: { expectedText: "New task" },
    NotificationSettings: { expectedText: "Notifications" },
    OrgKey: { expectedText: "key" },
    Password: { expectedText: "Clinic", getParams: getAccountParams },
    PasteInvitation: { expectedText: "Invitation" },
    PinnedMessages: { expectedText: "Pinned", getParams: getChannelParams },
    Profile: { expectedText: "Anna Lindqvist" },
    RenameChannel: { expectedText: "handover", getParams: getChannelParams },
    RenameDriveItem: { expectedText: "Ward 4", getParams: getItemParams },
    ReplaceKeyToken: {
        expectedText: "Token",
        getParams: () => ({ serviceUrl: "https://keys.example" }),
    },
    ResetPassword: { expectedText: "New password", getParams: getAccountParams },
    Retention: { expectedText: "Retention" },
    Search: { expectedText: "Search" },
    Settings: { expectedText: "Sign out" },
    SignIn: { expectedText: "Work e-mail" },
    SignOutRequired: { expectedText: "already signed in" },
    Sso: { expectedText: "Single sign-on" },
    SsoSetup: { expectedText: "Client ID" },
    SsoSignIn: { expectedText: "Clinic", getParams: getAccountParams },
    TaskDetails: { expectedText: "Order pumps", getParams: getTaskParams },
    Tasks: { expectedText: "Order pumps" },
    Thread: {
        expectedText: "Agreed",
        getParams: ({ channelId, messageId }) => ({ channelId, parentId: messageId }),
    },
};
