/**
 * Runs inside the page of a message, which defines `imageUris`. It is a string because Hermes keeps
 * no function source. The end-to-end tests run it in a browser.
 */
export const PAGE_SCRIPT = String.raw`
const MIN_ZOOM = 0.6;
const MIN_THEME_CONTRAST = 4.5;
const MIN_SENDER_CONTRAST = 2.5;
const content = document.querySelector("main");

function postMessageToApp(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function parseColor(color) {
    const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
    const [r, g, b] = [red, green, blue].map((channel) => (channel / 255) ** 2.2);
    return { isOpaque: alpha > 0.5, brightness: 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05 };
}

// Senders assume a white page. Their colours stay wherever they are legible.
function fixContrast(element, inheritedBackground, inheritedMinContrast) {
    const style = getComputedStyle(element);
    const ownBackground = parseColor(style.backgroundColor);
    const background = ownBackground.isOpaque ? ownBackground : inheritedBackground;
    const minContrast = ownBackground.isOpaque ? MIN_SENDER_CONTRAST : inheritedMinContrast;
    const ratio = parseColor(style.color).brightness / background.brightness;
    if (Math.max(ratio, 1 / ratio) < minContrast) {
        const scheme = background.brightness > 0.23 ? "light" : "dark";
        const role = element.closest("a[href]") ? "link" : "text";
        element.style.setProperty("color", "var(--" + scheme + "-" + role + ")", "important");
    }
    for (const child of element.children) fixContrast(child, background, minContrast);
}

// Folds the history at the end. Quotes between the lines of an answer stay visible.
function foldQuote() {
    const range = document.createRange();
    const quote = [...content.querySelectorAll("[data-quote]")].find((candidate) => {
        range.selectNodeContents(content);
        range.setStartAfter(candidate);
        return candidate.dataset.quote === "marker" || /^(--\s|$)/.test(range.toString().trim());
    });
    if (!quote) return;
    range.selectNodeContents(content);
    range.setEndBefore(quote);
    if (range.toString().trim() === "") return;
    range.selectNodeContents(content);
    range.setStartBefore(quote);
    const details = document.querySelector("details");
    details.append(range.extractContents());
    details.hidden = false;
    content.append(details);
}

function fitWidth() {
    content.style.zoom = "";
    if (content.scrollWidth > content.clientWidth) content.classList.add("reflow");
    if (content.scrollWidth > content.clientWidth) {
        content.style.zoom = Math.max(content.clientWidth / (content.scrollWidth + 1), MIN_ZOOM);
    }
}

addEventListener("click", (event) => {
    const link = event.target.closest("a[href]");
    const { imageIndex } = event.target.dataset;
    if (link) {
        event.preventDefault();
        postMessageToApp({ type: "link", url: link.getAttribute("href").trim() });
    } else if (imageIndex) {
        postMessageToApp({ type: "image", index: Number(imageIndex) });
    }
});
// load and toggle do not bubble.
document.addEventListener("load", fitWidth, true);
document.addEventListener("toggle", fitWidth, true);
addEventListener("resize", fitWidth);

for (const image of content.querySelectorAll("[data-image-index]")) {
    const uri = imageUris[image.dataset.imageIndex];
    if (uri) image.src = uri;
}
foldQuote();
const pageBackground = parseColor(getComputedStyle(document.body).backgroundColor);
fixContrast(content, pageBackground, MIN_THEME_CONTRAST);
fitWidth();
new ResizeObserver(() => {
    postMessageToApp({ type: "height", height: document.body.offsetHeight });
}).observe(document.body);
`;
