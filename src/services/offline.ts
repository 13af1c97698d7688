/** A phone app is on the device already. */
export function keepOnDevice(): void {}
