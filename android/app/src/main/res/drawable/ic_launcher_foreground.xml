<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:pathData="M37,32h34l7,14a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0zM35,56h4v20h-4zM41,56h2v20h-2zM45,56h2v20h-2zM50,56h5v20h-5zM57,56h2v20h-2zM62,56h2v20h-2zM66,56h2v20h-2zM70,56h3v20h-3z" />
</vector>
