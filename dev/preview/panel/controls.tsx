import type { ReactNode } from "react";

interface PanelSectionProps {
    children: ReactNode;
    hint?: string;
    title: string;
}

interface PanelSwitchProps {
    label: string;
    onChange: (value: boolean) => void;
    value: boolean;
}

export function PanelButton({
    label,
    onClick,
}: {
    label: string;
    onClick: () => unknown;
}): ReactNode {
    return (
        <button
            className="min-h-10 shrink-0 rounded-button border border-border-strong px-3 font-semibold text-primary hover:bg-border"
            onClick={onClick}
            type="button"
        >
            {label}
        </button>
    );
}

export function PanelSection({ children, hint, title }: PanelSectionProps): ReactNode {
    return (
        <section aria-label={title} className="flex flex-col gap-2">
            <h2 className="text-[12px] font-semibold uppercase tracking-[1.2px] text-muted">
                {title}
            </h2>
            {children}
            {hint !== undefined && <p className="text-muted">{hint}</p>}
        </section>
    );
}

export function PanelSwitch({ label, onChange, value }: PanelSwitchProps): ReactNode {
    return (
        <label className="flex min-h-10 cursor-pointer items-center justify-between rounded-row border border-border bg-surface px-3 font-semibold text-primary">
            {label}
            <input
                checked={value}
                className="h-4 w-4 accent-accent"
                onChange={(event) => {
                    onChange(event.target.checked);
                }}
                role="switch"
                type="checkbox"
            />
        </label>
    );
}
