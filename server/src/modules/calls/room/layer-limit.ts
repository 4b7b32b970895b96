export const TOP_LAYER = 2;
const RECOVERY_INTERVAL_MS = 15_000;

export interface LayerLimit {
    getMaxLayer: () => number;
    reportSlowLink: () => void;
    stop: () => void;
}

/** Drops one simulcast layer on each report of loss, and restores one after each interval without. */
export function createLayerLimit(onChange: (maxLayer: number) => void): LayerLimit {
    let maxLayer = TOP_LAYER;
    let recoveryTimer: NodeJS.Timeout | undefined;

    function setMaxLayer(layer: number): void {
        clearTimeout(recoveryTimer);
        if (layer < TOP_LAYER) {
            recoveryTimer = setTimeout(setMaxLayer, RECOVERY_INTERVAL_MS, layer + 1);
        }
        if (layer !== maxLayer) {
            maxLayer = layer;
            onChange(layer);
        }
    }

    return {
        getMaxLayer: () => maxLayer,
        reportSlowLink: () => setMaxLayer(Math.max(0, maxLayer - 1)),
        stop: () => clearTimeout(recoveryTimer),
    };
}
