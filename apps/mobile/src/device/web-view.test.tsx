import { render, screen } from '@testing-library/react-native';
import { NativeWebView } from './web-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(handlers) {
  render(<NativeWebView url="https://surveys.example.com/promo" label="Promo" {...handlers} />);
  return screen.root.props;
}

describe('NativeWebView', () => {
  it.each([
    ['https://surveys.example.com/page-2', true, true],
    ['https://surveys.example.com.other.example/', true, false],
    ['https://other.example/', undefined, false],
    ['tel:5550100', true, false],
    ['https://other.example/embed', false, true],
    ['tel:5550100', false, false],
  ])('for url %s with isTopFrame %s, allows the load: %s', (url, isTopFrame, isAllowed) => {
    const { onShouldStartLoadWithRequest } = renderWebView({ onNavigationBlocked() {} });

    expect(onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(isAllowed);
  });

  it('reports a blocked navigation', () => {
    const onNavigationBlocked = jest.fn();
    const { onShouldStartLoadWithRequest } = renderWebView({ onNavigationBlocked });

    onShouldStartLoadWithRequest({ url: 'https://other.example/', isTopFrame: true });

    expect(onNavigationBlocked).toHaveBeenCalledTimes(1);
  });

  it('reports the frame that posted a message', () => {
    const onMessage = jest.fn();

    renderWebView({ onMessage }).onMessage({
      nativeEvent: { data: '{}', url: 'https://other.example' },
    });

    expect(onMessage).toHaveBeenCalledWith({ data: '{}', sourceUrl: 'https://other.example' });
  });

  it.each([
    ['onLoad', 'onLoad'],
    ['onError', 'onError'],
    ['onHttpError', 'onError'],
    ['onRenderProcessGone', 'onCrash'],
    ['onContentProcessDidTerminate', 'onCrash'],
    ['onOpenWindow', 'onNavigationBlocked'],
  ])("maps the library's %s to %s", (eventName, handlerName) => {
    const handler = jest.fn();

    renderWebView({ [handlerName]: handler })[eventName]({ nativeEvent: {} });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
