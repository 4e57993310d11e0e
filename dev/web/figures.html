<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Pacemark figures</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        font-synthesis: none;
        background: #e4e6ef;
      }
      section {
        display: grid;
        grid-template-columns: repeat(4, max-content);
        gap: 8px;
        width: max-content;
        padding: 8px;
      }
      figure {
        display: flex;
        flex-direction: column;
        gap: 8px;
        margin: 16px;
        outline: 16px solid;
      }
      figure::before {
        content: attr(id);
        font: 12px monospace;
      }
    </style>
  </head>
  <body>
    <main id="gallery"></main>
    <script type="module" src="./figures.tsx"></script>
  </body>
</html>
