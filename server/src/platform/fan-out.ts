import type { AppSocket, Io } from './socket-types';

type Connection = AppSocket['conn'];

const wholeFrames = new WeakMap<Buffer[], Buffer>();

function joined(parts: Buffer[]): Buffer {
  const frame = wholeFrames.get(parts) ?? Buffer.concat(parts);
  wholeFrames.set(parts, frame);
  return frame;
}

/**
 * Socket.IO frames a broadcast once, but then queues it for each member and waits to hear that it was
 * written. Where nothing is queued, this writes the frame straight to the network, which keeps the order.
 */
export function writeBroadcastsDirectly(io: Io): void {
  io.engine.on('connection', (connection: Connection) => {
    const { socket } = connection.request;
    const enqueue = connection.write.bind(connection);
    connection.write = (data, options, callback) => {
      const frame = (options as { wsPreEncodedFrame?: Buffer[] } | undefined)?.wsPreEncodedFrame;
      const isIdle = connection.readyState === 'open' && connection.transport.writable;
      if (!frame || !isIdle || callback) return enqueue(data, options, callback);
      socket.write(joined(frame));
      return connection;
    };
  });
}
