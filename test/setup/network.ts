import http from 'node:http';

// Compiling the app blocks a worker for so long that the server can close an idle connection
// unnoticed, and the next request on it would fail.
http.globalAgent = new http.Agent({ keepAlive: false });
