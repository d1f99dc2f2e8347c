<!doctype html>
<link rel="icon" href="data:," />
<div id="root"></div>
<script type="module" src="./main.js"></script>
