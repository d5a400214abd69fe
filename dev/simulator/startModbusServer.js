// modbus-serial's own server can neither listen on port 0 nor frame RTU over TCP.
import { once } from 'node:events';
import net from 'node:net';
import { FRAMINGS, FUNCTION_CODES } from './modbusFraming.js';

const HOST = '127.0.0.1';

export const EXCEPTION_CODES = { illegalFunction: 1, illegalAddress: 2, unknownUnit: 11 };

export class ModbusException extends Error {
  constructor(exceptionCode) {
    super(`Modbus exception ${exceptionCode}`);
    this.exceptionCode = exceptionCode;
  }
}

function executeRequest(message, { readRegisters, writeRegisters }) {
  const [unitId, functionCode] = message;
  if (message.length < 6 || !Object.values(FUNCTION_CODES).includes(functionCode)) {
    throw new ModbusException(EXCEPTION_CODES.illegalFunction);
  }
  const address = message.readUInt16BE(2);
  const count = message.readUInt16BE(4);
  if (functionCode === FUNCTION_CODES.writeRegisters) {
    const values = Array.from({ length: count }, (_, index) => message.readUInt16BE(7 + 2 * index));
    writeRegisters({ unitId, address, values });
    return message.subarray(0, 6);
  }
  const data = Buffer.alloc(2 * count);
  const values = readRegisters({ unitId, address, count });
  values.forEach((value, index) => data.writeUInt16BE(value, 2 * index));
  return Buffer.concat([Buffer.of(unitId, functionCode, data.length), data]);
}

function answerRequest(message, handlers) {
  try {
    return executeRequest(message, handlers);
  } catch (error) {
    if (error instanceof ModbusException) {
      return Buffer.of(message[0], message[1] | 0x80, error.exceptionCode);
    }
    throw error;
  }
}

/** Serves `readRegisters` and `writeRegisters` on loopback; they may throw a ModbusException. */
export async function startModbusServer({ transport = 'tcp', port = 0, ...handlers }) {
  const framing = FRAMINGS[transport];
  const sockets = new Set();
  const link = { unplugged: false, hanging: false, responseDelayMs: 0 };

  function handleFrame(socket, frame) {
    if (link.unplugged) {
      socket.destroy();
    } else if (!link.hanging) {
      const message = answerRequest(framing.unwrapMessage(frame), handlers);
      const sendReply = () => socket.write(framing.wrapMessage(message, frame));
      if (link.responseDelayMs > 0) {
        setTimeout(sendReply, link.responseDelayMs).unref();
      } else {
        sendReply();
      }
    }
  }

  const server = net.createServer({ noDelay: true }, socket => {
    let buffer = Buffer.alloc(0);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.on('data', chunk => {
      buffer = Buffer.concat([buffer, chunk]);
      for (let frame = framing.takeFrame(buffer); frame; frame = framing.takeFrame(buffer)) {
        buffer = buffer.subarray(frame.length);
        handleFrame(socket, frame);
      }
    });
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    host: HOST,
    port: server.address().port,
    /** Changes `unplugged` (drops connections), `hanging` (never answers) or `responseDelayMs`. */
    setLink: changes => void Object.assign(link, changes),
    close() {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
}
