const CALENDAR_TEXTS = {
    de: "Kontor kopiert Ihre Termine in einen eigenen Kalender auf diesem Gerät.",
    en: "Kontor copies your meetings to its own calendar on this device.",
    fr: "Kontor copie vos réunions dans son propre calendrier sur cet appareil.",
};

/** The texts of iOS's permission dialogs, by Info.plist key. Android supplies its own. */
const USAGE_DESCRIPTIONS = {
    NSCalendarsFullAccessUsageDescription: CALENDAR_TEXTS,
    NSCalendarsUsageDescription: CALENDAR_TEXTS,
    NSCameraUsageDescription: {
        de: "Kontor verwendet die Kamera in Anrufen und für Fotos, die Sie senden.",
        en: "Kontor uses the camera in calls and for photos that you send.",
        fr: "Kontor utilise la caméra pendant les appels et pour les photos que vous envoyez.",
    },
    NSFaceIDUsageDescription: {
        de: "Kontor verwendet Face ID zum Entsperren, wenn Sie die App-Sperre einschalten.",
        en: "Kontor uses Face ID to unlock the app if you turn on the app lock.",
        fr: "Kontor utilise Face ID pour déverrouiller l’app si vous activez le verrouillage.",
    },
    NSLocalNetworkUsageDescription: {
        de: "Kontor verbindet sich mit dem Server Ihrer Organisation, wenn er in diesem Netzwerk steht.",
        en: "Kontor connects to your organisation’s server if it is on this network.",
        fr: "Kontor se connecte au serveur de votre organisation s’il se trouve sur ce réseau.",
    },
    NSMicrophoneUsageDescription: {
        de: "Kontor verwendet das Mikrofon in Anrufen.",
        en: "Kontor uses the microphone in calls.",
        fr: "Kontor utilise le micro pendant les appels.",
    },
    NSPhotoLibraryAddUsageDescription: {
        de: "Kontor speichert ein Foto oder Video in Ihrer Mediathek, wenn Sie es dort sichern.",
        en: "Kontor adds a photo or video to your library when you choose to save it there.",
        fr: "Kontor ajoute une photo ou une vidéo à votre photothèque quand vous l’y enregistrez.",
    },
    NSPhotoLibraryUsageDescription: {
        de: "Kontor lädt nur die Fotos und Videos hoch, die Sie auswählen.",
        en: "Kontor uploads only the photos and videos that you choose.",
        fr: "Kontor n’envoie que les photos et vidéos que vous choisissez.",
    },
};

export function getUsageDescriptions(language: "de" | "en" | "fr"): Record<string, string> {
    return Object.fromEntries(
        Object.entries(USAGE_DESCRIPTIONS).map(([key, texts]) => [key, texts[language]]),
    );
}

/** Those that no library or config plugin requests. */
export const ADDED_ANDROID_PERMISSIONS = [
    // Routes call audio to a headset.
    "android.permission.BLUETOOTH_CONNECT",
    // Android may otherwise delay a reminder past the start of its event.
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.USE_EXACT_ALARM",
];

/** Those that a dependency requests and the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
    // Expo's template and expo-screen-capture.
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.READ_MEDIA_IMAGES",
    "android.permission.SYSTEM_ALERT_WINDOW",
    // The Play install referrer, which expo-application links.
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    // Firebase Messaging, which expo-notifications links.
    "com.google.android.c2dm.permission.RECEIVE",
    // ShortcutBadger, which expo-notifications links.
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
