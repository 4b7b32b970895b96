export const STATUS_ICONS = {
    done: { icon: "checkmark-circle", tone: "success" },
    in_progress: { icon: "contrast", tone: "warning" },
    todo: { icon: "ellipse-outline", tone: "muted" },
} as const;
