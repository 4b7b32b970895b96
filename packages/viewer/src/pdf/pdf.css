.page > canvas {
    position: absolute;
    width: 100%;
    height: 100%;
}

/* The custom properties are the interface of PDF.js's TextLayer. */
.text-layer {
    --scale-round-x: 1px;
    --scale-round-y: 1px;
    --total-scale-factor: 1;
    position: absolute;
    line-height: 1;
    transform-origin: 0 0;

    &[data-main-rotation="90"] {
        transform: rotate(90deg) translateY(-100%);
    }
    &[data-main-rotation="180"] {
        transform: rotate(180deg) translate(-100%, -100%);
    }
    &[data-main-rotation="270"] {
        transform: rotate(270deg) translateX(-100%);
    }

    & :is(span, br) {
        position: absolute;
        color: transparent;
        font-size: calc(var(--min-font-size, 1) * var(--font-height, 0px));
        white-space: pre;
        transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
            scale(calc(1 / var(--min-font-size, 1)));
        transform-origin: 0 0;
    }

    & ::selection {
        background: rgb(29 78 216 / 25%);
    }
}

.link-layer,
.link-layer > a {
    position: absolute;
    transform-origin: 0 0;
}
