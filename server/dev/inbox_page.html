<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Dogear dev inbox</title>
  <style>
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font-family: system-ui, sans-serif; }
    summary { padding: 0.75rem 0; cursor: pointer; }
    iframe { width: 100%; height: 32rem; border: 1px solid #c9dcc8; border-radius: 12px; }
  </style>
  <h1>Dev inbox</h1>
  {{range $index, $message := .}}
  <details {{if eq $index 0}}open{{end}}>
    <summary>{{.ReceivedAt.Format "15:04:05"}} · {{.To}} · <b>{{.Subject}}</b></summary>
    <iframe title="{{.Subject}}" srcdoc="{{.HTML}}"></iframe>
  </details>
  {{else}}
  <p>No mail yet. Sign up in the app, then reload this page.</p>
  {{end}}
</html>
