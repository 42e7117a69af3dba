body {
    margin: 0;
    background: radial-gradient(circle at 35% 45%, #24402f, #0e1411 70%);
    color: #eef1ee;
    font:
        14px/1.4 Barlow-Regular,
        sans-serif;
}

#root {
    display: grid;
    grid-template-columns: 1fr 440px;
    height: 100vh;
}

main {
    display: grid;
    place-items: center;
}

.phone {
    position: relative;
    overflow: clip;
    border-radius: 34px;
    background: black;
    box-shadow:
        0 0 0 9px #050505,
        0 0 0 11px #4a504c,
        0 30px 70px rgb(0 0 0 / 60%);

    iframe {
        display: block;
        border: 0;
        transform-origin: top left;
        clip-path: inset(0 round 34px);
    }
}

.background-notice {
    position: absolute;
    inset: 0 0 auto;
    margin: 0;
    padding: 14px;
    background: #ffb74d;
    color: #1a1a1a;
    font-family: Barlow-SemiBold;
    text-align: center;
}

aside {
    overflow-y: auto;
    padding: 24px;
    border-left: 1px solid #2a302c;
    background: #121614;

    h1 {
        margin: 0;
        color: #ffd600;
        font: 32px BarlowCondensed-Bold;
    }

    h2 {
        margin: 22px 0 10px;
        font: 16px BarlowCondensed-SemiBold;
        letter-spacing: 1px;
        text-transform: uppercase;
    }

    p {
        margin: 6px 0;
        color: #aab3ad;
    }

    [role='alert'] {
        color: #ffb4ab;
    }
}

fieldset {
    display: flex;
    gap: 2px;
    min-width: 0;
    margin: 0 0 8px;
    padding: 0;
    border: 0;
}

button {
    flex: auto;
    height: 34px;
    padding: 0 8px;
    border: 0;
    border-radius: 6px;
    background: #242a26;
    color: inherit;
    font: 13px Barlow-Medium;
    cursor: pointer;

    &:hover {
        background: #333b36;
    }

    &:disabled {
        opacity: 0.5;
        cursor: progress;
    }

    &[aria-pressed='true'] {
        background: #eef1ee;
        color: #121614;
    }
}

.choice {
    align-items: center;

    /* A floated legend is an ordinary flex item. */
    legend {
        float: left;
        width: 108px;
        padding: 0;
        color: #aab3ad;
    }

    button {
        flex: 1;
    }
}

.actions {
    gap: 6px;

    button:first-child {
        background: #ffd600;
        color: #1a1a1a;
    }
}
