import germanEmoji from "@kontor/client/emoji/de.tsv";
import englishEmoji from "@kontor/client/emoji/en.tsv";
import frenchEmoji from "@kontor/client/emoji/fr.tsv";
import viewerPage from "@kontor/viewer/viewer.html";

/** Large texts ship as assets, which keeps them out of the bytecode that loads at start-up. */
export const TEXT_ASSET_IDS = {
    "emoji-de": germanEmoji,
    "emoji-en": englishEmoji,
    "emoji-fr": frenchEmoji,
    "viewer-page": viewerPage,
};

export type TextAssetName = keyof typeof TEXT_ASSET_IDS;
