/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = ({ ios }) => ({
    type: "broadcast-upload",
    name: "KontorBroadcast",
    displayName: "Kontor",
    bundleIdentifier: ios.infoPlist.RTCScreenSharingExtension,
    deploymentTarget: "16.4",
    entitlements: {
        "com.apple.security.application-groups": [ios.infoPlist.RTCAppGroupIdentifier],
    },
});
