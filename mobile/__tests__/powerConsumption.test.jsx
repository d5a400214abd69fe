import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { NavigationRouteContext } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { useContext } from 'react';
import * as typographyModule from '../src/components/common/Typography';
import { buildTelemetry, SITE_ID } from './support/builders';
import { advanceTime, pressByRole, renderApp } from './support/renderApp';

const Typography = typographyModule.default;
const renderedTexts = [];

function RecordingTypography(typographyProps) {
  renderedTexts.push({
    routeName: useContext(NavigationRouteContext)?.name,
    text: typographyProps.children,
  });
  return <Typography {...typographyProps} />;
}

jest.spyOn(typographyModule, 'default').mockImplementation(RecordingTypography);

async function renderAllTabs() {
  const app = await renderApp();
  for (const tabName of [/Control/, /Schedule/, /Outages/, /Alerts/, /Dashboard/]) {
    await pressByRole('tab', tabName);
  }
  await advanceTime(SECOND_MS);
  renderedTexts.length = 0;
  return app;
}

describe('a telemetry poll', () => {
  it('renders nothing on hidden tabs', async () => {
    const { server } = await renderAllTabs();
    server.routes[`GET /sites/${SITE_ID}/telemetry`] = () =>
      buildTelemetry({ socPct: 51, powerKW: 3 });
    await advanceTime(10 * SECOND_MS);
    expect(new Set(renderedTexts.map(({ routeName }) => routeName))).toEqual(
      new Set(['Dashboard']),
    );
  });

  it('renders only the electrical readings when only the voltage changes', async () => {
    const { server } = await renderAllTabs();
    server.routes[`GET /sites/${SITE_ID}/telemetry`] = () => buildTelemetry({ voltageV: 53.5 });
    await advanceTime(10 * SECOND_MS);
    expect(renderedTexts.map(({ text }) => [text].flat()[0])).toEqual([
      '0.0',
      ' kW',
      'Power',
      '53.5',
      ' V',
      'Voltage',
      '0.0',
      ' A',
      'Current',
    ]);
  });
});

describe('the background', () => {
  it('has no pending timer', async () => {
    const { platform } = await renderAllTabs();
    act(() => platform.appState.setState('background'));
    await advanceTime(MINUTE_MS);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('sends no request for an hour without background fetch', async () => {
    const { platform, server } = await renderAllTabs();
    act(() => platform.appState.setState('background'));
    server.requests.length = 0;
    await advanceTime(HOUR_MS);
    expect(server.requests).toEqual([]);
  });
});
