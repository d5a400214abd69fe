// close() waits for the peer's FIN, which a hung converter never sends.
function destroySocket(client) {
  return new Promise(resolve => client.destroy(resolve));
}

// destroy() leaves a serial port open and locked.
function closeSerialPort(client) {
  return new Promise(resolve => client.close(() => resolve()));
}

/** How a modbus-serial client is opened and closed, by the value of --transport. */
export const TRANSPORTS = {
  tcp: {
    hasTransactionIds: true,
    openClient: (client, { host, port }) => client.connectTCP(host, { port }),
    closeClient: destroySocket,
  },
  'rtu-over-tcp': {
    hasTransactionIds: false,
    // connectTelnet sends bare RTU frames; connectTcpRTUBuffered adds a Modbus TCP header.
    openClient: (client, { host, port }) => client.connectTelnet(host, { port }),
    closeClient: destroySocket,
  },
  serial: {
    hasTransactionIds: false,
    openClient: (client, { serialPath, baudRate }) =>
      client.connectRTUBuffered(serialPath, { baudRate }),
    closeClient: closeSerialPort,
  },
};
