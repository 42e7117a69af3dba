:root {
    color-scheme: light dark;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
}

/* A phone has no permanent scroll bars, and dragging selects no text. */
#root,
#root * {
    scrollbar-width: none;
}

#root :not(input, textarea) {
    user-select: none;
}

#root :is(input, textarea) {
    outline: none;
}

/* Focusing a tab makes a browser scroll the pager around it sideways, which a phone never does. */
#root div:has(> div > div > [role='tablist']) {
    overflow: clip;
}

/*
 * A covered screen keeps its layout on a phone. With React Navigation's `display: none`, a list
 * would measure rows of zero height and mount all of them.
 */
#root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}

.fill-parent {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
    pointer-events: none;
}

.status-bar,
.home-indicator {
    position: fixed;
    z-index: 10000;
    mix-blend-mode: difference;
    pointer-events: none;
}

.status-bar {
    inset: 0 28px auto;
    display: flex;
    align-items: center;
    justify-content: space-between;
    overflow: hidden;
    color: white;
}

.status-bar::before {
    content: '9:41';
    font: 15px Barlow-SemiBold;
}

/* The airplane and battery icons. */
.status-bar::after {
    content: '\F001D\F0079';
    font: 16px MaterialDesignIcons;
    letter-spacing: 2px;
}

.home-indicator {
    bottom: 7px;
    left: calc(50% - 60px);
    width: 120px;
    height: 4px;
    border-radius: 2px;
    background: #bbb;
}

.system-sheet {
    box-sizing: border-box;
    width: min(100% - 16px, 440px);
    max-width: none;
    margin-bottom: 20px;
    padding: 20px;
    border: 0;
    border-radius: 24px;
    outline: none;
    background: light-dark(#f2f2f7, #2c2c2e);
    font:
        15px/1.4 system-ui,
        sans-serif;
    overflow-wrap: anywhere;

    &::backdrop {
        background: rgb(0 0 0 / 50%);
    }

    h2 {
        margin: 0 0 12px;
        font-size: 17px;
    }

    p {
        white-space: pre-wrap;
    }

    figure {
        display: grid;
        gap: 8px;
        margin: 0 0 12px;
        font-size: 13px;
    }

    img {
        justify-self: center;
        max-width: 100%;
        max-height: 45vh;
        border-radius: 12px;
    }

    label {
        display: flex;
        justify-content: space-between;
        padding: 12px 0;
    }

    footer {
        display: flex;
        gap: 8px;
        margin-top: 16px;
    }

    button {
        flex: 1;
        height: 48px;
        border: 0;
        border-radius: 14px;
        background: light-dark(#dedee4, #48484a);
        font: inherit;
        font-weight: 600;
        cursor: pointer;
    }
}
