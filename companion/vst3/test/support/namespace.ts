const address = process.env.CUPOLA_NAMESPACE_ADDRESS;
if (!address) {
    throw new Error('These tests listen on every interface and send multicast. Run them with `npm run test:plugin`, which isolates them.');
}

/** A non-loopback address of the network namespace. A receiver that dials it counts as being on another machine. */
export const NAMESPACE_ADDRESS = address;
