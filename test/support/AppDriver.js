import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AppState, Dimensions} from 'react-native';
import {advanceTimers, launchStore} from './devices';
import {createTouchEvent, touchDown, touchUp} from './touchEvents';

/** Advances time with the rendered apps running. */
export function advanceTime(durationMs = 0) {
  return act(() => advanceTimers(durationMs));
}

/** Runs `action`, then the promise chains and renders that follow from it. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

export function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** Operates one rendered app as its user does. */
export class AppDriver {
  commitCount = 0;

  constructor(device, App, window) {
    Object.assign(this, {device, App, window});
  }

  async launch() {
    const {App} = this;
    jest.spyOn(Dimensions, 'get').mockReturnValue(this.window);
    Object.assign(this, launchStore(this.device));
    this.view = render(
      <Profiler id="app" onRender={() => (this.commitCount += 1)}>
        <App services={this.services} store={this.store} />
      </Profiler>,
    );
    await advanceTime();
  }

  kill() {
    this.device.kill();
    this.view.unmount();
  }

  async restart(downtimeMs = 0) {
    this.kill();
    await advanceTime(downtimeMs);
    await this.launch();
  }

  /** `target` is a test ID, an accessible label or a pattern for a label. */
  getControl(target) {
    const {view} = this;
    const controls = [
      ...view.queryAllByTestId(target, {exact: true}),
      ...view.queryAllByLabelText(target),
    ];
    // A dialog's control follows the control behind it.
    return controls.at(-1) ?? view.getByLabelText(target);
  }

  hasControl(label) {
    return this.view.queryAllByLabelText(label).length > 0;
  }

  hasText(text) {
    return this.view.queryAllByText(text).length > 0;
  }

  getTexts(pattern) {
    return this.view.queryAllByText(pattern).map(getTextContent);
  }

  getText(testId) {
    return getTextContent(this.view.getByTestId(testId));
  }

  async tap(...targets) {
    for (const target of targets) {
      const control = this.getControl(target);
      await performAction(() => touchDown(control) && touchUp(control));
    }
  }

  /** The finger touches now, and both of its events reach JavaScript `delayMs` late. */
  async tapWithDelay(target, delayMs, pressDurationMs) {
    const control = this.getControl(target);
    const touchEvent = createTouchEvent();
    await advanceTime(delayMs);
    await performAction(() => touchDown(control, touchEvent));
    await advanceTime(pressDurationMs);
    await performAction(() => touchUp(control));
  }

  async hold(target, durationMs) {
    const control = this.getControl(target);
    await performAction(() => touchDown(control));
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
      await advanceTime(20);
    }
    await performAction(() => touchUp(control));
  }

  type(label, text) {
    return performAction(() => this.getControl(label).props.onChangeText(text));
  }

  returnToForeground() {
    const listeners = AppState.addEventListener.mock.calls.map(
      ([, listener]) => listener,
    );
    return performAction(() =>
      listeners.forEach(listener => listener('active')),
    );
  }
}
