<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hashmark preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/page.css" />
  </head>
  <body>
    <section>
      <h1>Hashmark preview</h1>
      <label for="link">Phone link</label>
      <select id="link">
        <option>ok</option>
        <option>unreachable</option>
        <option>refuse</option>
        <option>slow</option>
      </select>
      <label for="microphone">Microphone</label>
      <select id="microphone">
        <option>granted</option>
        <option>denied</option>
      </select>
      <label for="storage">Watch storage</label>
      <select id="storage">
        <option>ok</option>
        <option>full</option>
      </select>
      <label for="watch-size">Watch size</label>
      <select id="watch-size">
        <option>192</option>
        <option selected>227</option>
      </select>
      <label for="phone-width">Phone width</label>
      <select id="phone-width">
        <option>360</option>
        <option>412</option>
      </select>
      <label for="font-scale">Font scale</label>
      <select id="font-scale">
        <option>1</option>
        <option>2</option>
      </select>
      <label for="dim">Dim watch</label>
      <input id="dim" type="checkbox" />
      <button id="restart">Restart watch</button>
      <button id="load-samples" title="Replaces the current data">
        Load sample games
      </button>
      <button id="clear">Clear data</button>
    </section>
    <section>
      <iframe id="watch" name="watch" title="Watch"></iframe>
      <p>Drag to swipe. Hold the game clock to edit it.</p>
      <h2>Vibrations</h2>
      <ol id="haptic-log" data-testid="haptic-log"></ol>
    </section>
    <iframe id="phone" name="phone" title="Phone" allow="autoplay"></iframe>
    <script type="module" src="./preview/page.ts"></script>
  </body>
</html>
