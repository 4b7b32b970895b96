import { isEmojiOnly } from "./emoji-only";

it.each(["👍", "❤️", "👍🏽", "🇪🇺", "👩‍⚕️", "🎉 🎉 🎉"])("accepts %s", (body) => {
    expect(isEmojiOnly(body)).toBe(true);
});

it.each(["", "12", "©", "👍 thanks", "🎉🎉🎉🎉"])("rejects '%s'", (body) => {
    expect(isEmojiOnly(body)).toBe(false);
});
