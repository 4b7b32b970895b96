import type { ReactNode } from "react";

import type { PreviewPlatform } from "../preview-platform";

import { AccountsSection } from "./AccountsSection";
import { CalendarSection } from "./CalendarSection";
import { CallsSection } from "./CallsSection";
import { DeviceSection } from "./DeviceSection";
import { NotificationsSection } from "./NotificationsSection";
import { OrgKeySection } from "./OrgKeySection";

interface PanelProps {
    platform: PreviewPlatform;
    serverUrl: string;
}

export function Panel({ platform, serverUrl }: PanelProps): ReactNode {
    return (
        <div className="flex flex-col gap-6">
            <h1 className="text-[20px] font-bold text-primary">Kontor preview</h1>
            <AccountsSection />
            <DeviceSection serverUrl={serverUrl} />
            <CalendarSection calendar={platform.deviceCalendar} />
            <CallsSection serverUrl={serverUrl} />
            <NotificationsSection pushGateway={platform.pushGateway} />
            <OrgKeySection serverUrl={serverUrl} />
        </div>
    );
}
