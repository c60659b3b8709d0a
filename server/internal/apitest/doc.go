// Package apitest tests the server through HTTP and WebSocket, in one file per topic.
package apitest
