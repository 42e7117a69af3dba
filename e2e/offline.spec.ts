import { openCapture, pressButton, startRecording } from './support/capture'
import { analyzeSet, confirmAllGoals, finishReview } from './support/review'
import { expect, test } from './support/test'

test('acceptance 11: filming, review and report need no network', async ({
    app,
    page,
    context,
    baseURL,
}) => {
    // The preview's own server stands in for the phone's storage and tracker. All else is refused.
    const isExternal = (url: URL): boolean => url.host !== new URL(baseURL ?? '').host
    const externalUrls: string[] = []
    await context.route(isExternal, route => {
        externalUrls.push(route.request().url())
        return route.abort('internetdisconnected')
    })
    await context.routeWebSocket(isExternal, socket => {
        externalUrls.push(socket.url())
        return socket.close()
    })

    await openCapture(app)
    await startRecording(page)
    await pressButton(page, 'Stop')
    await pressButton(page, 'Calibrate now')
    await analyzeSet(page)
    await confirmAllGoals(page)
    await finishReview(page)

    await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible()
    await expect.poll(() => app.listVideoFiles()).toEqual([])
    expect(externalUrls).toEqual([])
})
