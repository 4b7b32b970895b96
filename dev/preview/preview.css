body {
    background: var(--device-background, #09090b);
}

/* Inter is the closest match to the phones' system fonts. Icons set their font inline. */
body,
#root :is([dir="auto"], input, textarea):not(.font-mono) {
    font-family:
        -apple-system, BlinkMacSystemFont, Inter, Roboto, "Segoe UI", Arial, "Noto Color Emoji",
        sans-serif;
}

/* The app's `font-mono` uses `platformSelect`, which only NativeWind's native compiler resolves. */
#root .font-mono {
    font-family: Menlo, monospace;
}

/* Phones draw neither a focus outline on inputs nor permanent scroll bars. */
#root :is(input, textarea) {
    outline: none;
}

#root main * {
    scrollbar-width: none;
}

/* A multiline input on a phone grows with its text. */
#root textarea {
    field-sizing: content;
}

/* Tailwind's base styles would override `placeholderTextColor`. */
#root :placeholder-shown,
#root ::placeholder {
    color: var(--placeholderTextColor);
}
