// A message is the unit id followed by the protocol data unit. `takeFrame` returns the first
// complete frame of a buffer, or null.

const TCP_HEADER_LENGTH = 6;
const CRC_LENGTH = 2;

export const FUNCTION_CODES = { readRegisters: 3, writeRegisters: 16 };

function calculateCrc(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
    }
  }
  return crc;
}

function takeBytes(buffer, length) {
  return buffer.length >= length ? buffer.subarray(0, length) : null;
}

export const FRAMINGS = {
  tcp: {
    takeFrame: buffer =>
      takeBytes(buffer, TCP_HEADER_LENGTH) &&
      takeBytes(buffer, TCP_HEADER_LENGTH + buffer.readUInt16BE(4)),
    unwrapMessage: frame => frame.subarray(TCP_HEADER_LENGTH),
    wrapMessage(message, requestFrame) {
      const header = Buffer.from(requestFrame.subarray(0, TCP_HEADER_LENGTH));
      header.writeUInt16BE(message.length, 4);
      return Buffer.concat([header, message]);
    },
  },
  'rtu-over-tcp': {
    takeFrame(buffer) {
      const isWrite = buffer[1] === FUNCTION_CODES.writeRegisters;
      const messageLength = isWrite ? 7 + (buffer[6] ?? 0) : 6;
      return takeBytes(buffer, messageLength + CRC_LENGTH);
    },
    unwrapMessage: frame => frame.subarray(0, -CRC_LENGTH),
    wrapMessage(message) {
      const crc = Buffer.alloc(CRC_LENGTH);
      crc.writeUInt16LE(calculateCrc(message));
      return Buffer.concat([message, crc]);
    },
  },
};
