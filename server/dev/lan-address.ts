import { networkInterfaces } from "node:os";

// Container bridges, virtual machines and VPN tunnels are not reachable from a phone.
const VIRTUAL_INTERFACE_NAME =
    /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i;

/** Returns this computer's IPv4 address on the local network, or `localhost` without a network. */
export function getLanAddress(): string {
    const assignment = Object.entries(networkInterfaces())
        .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
        .flatMap(([, assignments]) => assignments ?? [])
        .find(({ family, internal }) => family === "IPv4" && !internal);
    return assignment?.address ?? "localhost";
}
