import type { FakePushGateway } from "@kontor/testing/fake-push-gateway";
import type { ReactNode } from "react";

import { PanelButton, PanelSection } from "./controls";

export function PushSection({ pushGateway }: { pushGateway: FakePushGateway }): ReactNode {
    return (
        <PanelSection title="Push">
            <PanelButton
                label="Send a test push"
                onClick={() => {
                    pushGateway.emitPush({ kind: "test" });
                }}
            />
        </PanelSection>
    );
}
