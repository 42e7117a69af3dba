import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'

/** Shows a part of the simulated operating system over the app until `close` is called. */
export function showSystemSheet<Result>(
    label: string,
    renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
    const dialog = document.createElement('dialog')
    dialog.className = 'system-sheet'
    dialog.ariaLabel = label
    dialog.addEventListener('cancel', event => event.preventDefault())
    document.body.append(dialog)
    const root = createRoot(dialog)

    return new Promise<Result>(resolve => {
        root.render(renderContent(resolve))
        dialog.showModal()
    }).finally(() => {
        root.unmount()
        dialog.remove()
    })
}
