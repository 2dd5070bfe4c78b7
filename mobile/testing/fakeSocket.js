import { EventEmitter } from "node:events";

/** Stands in for socket.io-client's socket. A test plays the server through `receive` and `sent`. */
class FakeSocket extends EventEmitter {
    connected = false;
    sent = [];
    anyListeners = [];

    onAny(listener) {
        this.anyListeners.push(listener);
        return this;
    }

    offAny() {
        this.anyListeners = [];
        return this;
    }

    off() {
        return this.removeAllListeners();
    }

    timeout() {
        return this;
    }

    emit(name, payload) {
        this.sent.push({ name, payload });
        return this;
    }

    /** The test settles the entry in `sent` with `ack(reply)` or `fail(error)`. */
    emitWithAck(name, payload) {
        return new Promise((ack, fail) => this.sent.push({ name, payload, ack, fail }));
    }

    connect() {
        this.connected = true;
        super.emit("connect");
        return this;
    }

    close(reason = "io client disconnect") {
        this.connected = false;
        super.emit("disconnect", reason);
        return this;
    }

    receive(name, payload) {
        for (const listener of this.anyListeners) listener(name, payload);
    }
}

let latest;

export const io = () => (latest = new FakeSocket());

/** The socket that the app opened last. It is not connected until the test says so. */
export const fakeSocket = () => latest;
