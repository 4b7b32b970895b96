import type { ReactNode } from "react";

import accounts from "../../accounts.json";
import { PanelSection } from "./controls";

export function AccountsSection(): ReactNode {
    return (
        <PanelSection hint="Click an address or a password to copy it." title="Test logins">
            <ul className="max-h-80 divide-y divide-border overflow-y-auto rounded-row border border-border bg-surface">
                {accounts.map((account) => (
                    <li className="flex flex-col items-start px-3 py-2" key={account.email}>
                        <p className="font-semibold text-primary">
                            {account.displayName}{" "}
                            <span className="font-normal text-muted">
                                · {account.role}
                                {account.method === "sso" && " · SSO"}
                            </span>
                        </p>
                        <CopyButton text={account.email} />
                        <CopyButton text={account.password} />
                    </li>
                ))}
            </ul>
        </PanelSection>
    );
}

function CopyButton({ text }: { text: string }): ReactNode {
    return (
        <button
            className="font-mono text-[12px] text-muted hover:text-primary active:text-accent-text"
            onClick={() => void navigator.clipboard.writeText(text)}
            type="button"
        >
            {text}
        </button>
    );
}
