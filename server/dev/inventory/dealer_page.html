<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$name</title>
    <style>
      body {
        margin: 0;
        background: #f6f4ef;
        color: #1d2521;
        font: 16px/1.4 system-ui, sans-serif;
      }
      a {
        color: inherit;
        text-decoration: none;
      }
      header {
        padding: 18px 16px;
        background: #1f4d3a;
        color: #fff;
        text-align: center;
      }
      header a {
        font: 700 24px Georgia, serif;
      }
      main,
      footer {
        display: grid;
        gap: 14px;
        max-width: 600px;
        margin: auto;
        padding: 16px;
      }
      footer {
        color: #59625d;
        font-size: 13px;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h1,
      h2 {
        font-size: 19px;
      }
      strong {
        color: #1f4d3a;
        font-size: 26px;
      }
      img {
        display: block;
        width: 100%;
      }
      .card {
        background: #fff;
        box-shadow: 0 1px 4px #0002;
      }
      .card div {
        padding: 14px;
      }
      .thumbnails {
        display: grid;
        grid-template-columns: repeat(3, 1fr);
        gap: 6px;
      }
      .button {
        padding: 14px;
        background: #1f4d3a;
        color: #fff;
        font-weight: 600;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <header>
      <a href="/dealers/$slug">$name</a>
      <p>$address</p>
    </header>
    <main>$content</main>
    <footer>This dealer and its cars are fictional sample data.</footer>
  </body>
</html>
