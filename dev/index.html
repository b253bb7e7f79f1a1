<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vitasprig</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"></main>
    <nav aria-label="Preview scenarios">
      <b>Replace the data</b>
      <a href="?scenario=first-launch">First launch</a>
      <a href="?scenario=no-supplements">Onboarded and empty</a>
      <a href="?scenario=sample">Sample data</a>
      <a href="?scenario=sixteen">16 supplements</a>
      <a href="?scenario=large-dataset">Ten years of data</a>
      <a href="?scenario=random&seed=1">Random data</a>
      <a href="?scenario=version-1">Data of version 1.0</a>
      <b>Simulate</b>
      <a href="?purchase=unlocked">Paywall: success</a>
      <a href="?purchase=cancelled">Paywall: user cancels</a>
      <a href="?purchase=pending">Paywall: pending</a>
      <a href="?purchase=error">Paywall: refusal</a>
      <a href="?purchase=delayed">Paywall: slow store</a>
      <a href="?notifications=denied">Permission denied</a>
      <a href="?camera=denied">Camera denied</a>
      <a href="?camera=unavailable">No camera</a>
      <a href="?camera=error">Camera error</a>
      <a href="?storage=read-error">Read error</a>
      <a href="?storage=write-error">Write error</a>
      <a href="?scenario=sample&storage=damaged">Damaged row</a>
      <a href="?products=error">Product list error</a>
      <a href="?products=invented">Invented products</a>
      <a href="?">Nothing</a>
      <b><label for="barcode">Barcode at the camera</label></b>
      <select id="barcode"></select>
    </nav>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
