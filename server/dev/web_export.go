package main

import (
	"context"
	"fmt"
	"io/fs"
	"net"
	"net/http"
	"os"
	"strings"
)

// serveWebExport serves the files in directory, and index.html for any other path, until ctx ends.
func serveWebExport(ctx context.Context, port, directory string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort("127.0.0.1", port))
	if err != nil {
		return fmt.Errorf("listen on DEV_APP_PORT: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = listener.Close() })

	files := os.DirFS(directory)
	go func() {
		_ = http.Serve(listener, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			name := strings.TrimPrefix(r.URL.Path, "/")
			if _, err := fs.Stat(files, name); err != nil {
				name = "index.html"
			}
			http.ServeFileFS(w, r, files, name)
		}))
	}()
	return nil
}
